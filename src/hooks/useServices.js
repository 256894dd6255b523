import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry point handed in: `{ api, openDatabase, slotStore }`. */
export const useServices = () => useContext(ServicesContext);
