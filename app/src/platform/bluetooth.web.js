// A browser gets the simulated ring. No phone bundle includes this file.
export { createSimulatedBluetooth as createBluetooth } from "@/services/ring/simulator/simulatedBluetooth";
