import { createContext } from "react";

import { THEMES } from "./index";

export const ThemeContext = createContext(THEMES.light);
