import {createContext} from 'react';

/** The id of the channel being answered on. Messages from any other say where they came from. */
export const OpenChannelContext = createContext<string | null>(null);
