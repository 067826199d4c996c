import { createContext } from "react";

import { THEMES } from "./themes";

export const ThemeContext = createContext(THEMES.light);
