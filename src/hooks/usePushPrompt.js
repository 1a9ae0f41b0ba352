import { createContext, useContext } from 'react';

export const PushPromptContext = createContext(null);

/** Returns `offerPushPrompt()`, which explains notifications unless the OS has already asked. */
export const usePushPrompt = () => useContext(PushPromptContext);
