:root {
  color-scheme: dark;
  --band: #1b3a41;
  --on-band: #e0eff3;
  --background: #0c1a1d;
  --surface: #132529;
  --text: #e0eff3;
  --muted: #acc3c5;
  --primary: #84becd;
  --on-primary: #0b2b30;
  --tile: #28464d;
  --outline: #799092;
  --hairline: #354445;
  --error: #f3b9b0;
  --error-panel: #5a2017;
  --on-error-panel: #f9dcd7;
}
