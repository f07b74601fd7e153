// The package's default export reads differently in Node and in Metro; this file of it doesn't.
import { v4 } from "react-native-uuid/dist/v4";

export const newId = () => v4();
