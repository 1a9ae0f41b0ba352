import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import { Linking } from 'react-native';
import { App } from '../../App';
import { createFakePlatform } from '../../dev/fakes';
import { createInMemoryServer } from '../../dev/in-memory-server';

/**
 * Starts the whole app against `server`, on the screen that the deep link
 * `path` opens. `platform` replaces individual fakes.
 */
export const renderApp = async ({
  server = createInMemoryServer(),
  path,
  platform: platformOverrides,
  isSignedIn = true,
} = {}) => {
  new AxiosMockAdapter(axios).onAny().reply(server.handleRequest);
  Linking.getInitialURL.mockResolvedValue(path ? `nearkind://${path}` : null);
  const platform = createFakePlatform(platformOverrides);
  if (isSignedIn) {
    await platform.tokenStore.saveCredentials({
      token: server.state.token,
      userId: server.state.profile.id,
    });
  }

  render(<App platform={platform} />);
  await screen.findByTestId('root-navigator');
  return { server, platform };
};

const setConnection = (server, isOnline) => {
  server.isReachable = isOnline;
  return act(async () => onlineManager.setOnline(isOnline));
};

export const goOffline = server => setConnection(server, false);

export const goOnline = server => setConnection(server, true);
