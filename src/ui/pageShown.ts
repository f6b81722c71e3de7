import { createContext } from 'react';

/** False inside a page that stays mounted while another covers it. */
export const PageShownContext = createContext(true);
