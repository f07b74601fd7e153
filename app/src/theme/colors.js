// Each role is [fill, text on it], with a contrast of 4.5 or more.
const LIGHT = {
  primary: ["#3D6874", "#FFFFFF"],
  primaryContainer: ["#C1DFE6", "#134449"],
  secondary: ["#006386", "#FFFFFF"],
  secondaryContainer: ["#CCEDF9", "#134449"],
  tertiary: ["#60376D", "#FFFFFF"],
  tertiaryContainer: ["#ECDEF0", "#201224"],
  error: ["#B33F2E", "#FFFFFF"],
  errorContainer: ["#F9DCD7", "#5A2017"],
  background: ["#F0F7F9", "#134449"],
  surface: ["#FFFFFF", "#134449"],
  surfaceVariant: ["#E0EFF3", "#4A5D5F"],
  band: ["#3D6874", "#FAFDFD"],
  activeTab: ["#134449", "#FAFDFD"],
  warning: ["#FCF0D3", "#302407"],
  success: ["#DDF3E3", "#224E2D"],
};

const DARK = {
  primary: ["#84BECD", "#0B2B30"],
  primaryContainer: ["#28464D", "#E0EFF3"],
  secondary: ["#99DBF2", "#003347"],
  secondaryContainer: ["#0F4A60", "#CCEDF9"],
  tertiary: ["#D9BDE2", "#201224"],
  tertiaryContainer: ["#60376D", "#ECDEF0"],
  error: ["#F3B9B0", "#5A2017"],
  errorContainer: ["#5A2017", "#F9DCD7"],
  background: ["#0C1A1D", "#E0EFF3"],
  surface: ["#132529", "#E0EFF3"],
  surfaceVariant: ["#223B41", "#ACC3C5"],
  band: ["#1B3A41", "#E0EFF3"],
  activeTab: ["#3D6874", "#E0EFF3"],
  warning: ["#48360B", "#FCF0D3"],
  success: ["#224E2D", "#DDF3E3"],
};

export const textRoleOn = (role) => `on${role[0].toUpperCase()}${role.slice(1)}`;

function palette(roles, opposite, levels, rest) {
  const pairs = Object.entries(roles).flatMap(([role, [fill, text]]) => [
    [role, fill],
    [textRoleOn(role), text],
  ]);
  return {
    ...Object.fromEntries(pairs),
    inversePrimary: opposite.primary[0],
    surfaceDisabled: `${roles.surface[1]}1F`,
    onSurfaceDisabled: `${roles.surface[1]}61`,
    backdrop: "#06121499",
    elevation: Object.fromEntries(["transparent", ...levels].map((color, level) => [`level${level}`, color])),
    ...rest,
  };
}

export const LIGHT_COLORS = palette(LIGHT, DARK, ["#FAFDFD", "#F3F9FA", "#EDF6F8", "#E6F2F5", "#E0EFF3"], {
  inverseSurface: "#28464D",
  inverseOnSurface: "#F0F7F9",
  outline: "#617778",
  outlineVariant: "#C7DDDE",
});

export const DARK_COLORS = palette(DARK, LIGHT, ["#162A2F", "#192E33", "#1C3338", "#1F373C", "#223B41"], {
  inverseSurface: "#E0EFF3",
  inverseOnSurface: "#134449",
  outline: "#799092",
  outlineVariant: "#354445",
});

/** Mood 1 to 5, and the ink on them. The same in both themes. */
export const MOOD_COLORS = ["#F3B9B0", "#F9DCD7", "#F9E1A7", "#BBE7C6", "#9ADAAA"];
export const MOOD_INK = "#093F43";

/** The drawn ring, also the same in both themes. */
export const RING_COLORS = { band: "#84BECD", rim: "#FAFDFD", inside: "#3D6874" };
