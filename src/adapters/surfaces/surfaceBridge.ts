import { Linking } from 'react-native';
import { surfacesModule } from '../../../modules/accalmie-surfaces';
import { START_LINK_URL } from '../../constants/startLink';
import type { Unsubscribe } from '../../types/primitives';
import type { SurfaceBridge } from '../../types/surfaces';

function addRequestListener(listener: () => void): Unsubscribe {
  const subscription = surfacesModule.addListener('onRequestQueued', listener);
  // A message from the watch launches the app in the background, before JavaScript can listen.
  listener();
  return () => subscription.remove();
}

function addStartLinkListener(listener: () => void): Unsubscribe {
  function handleUrl(url: string | null): void {
    if (url === START_LINK_URL) {
      listener();
    }
  }
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

export function createSurfaceBridge(): SurfaceBridge {
  return {
    listRequests: () => surfacesModule.listRequests(),
    deleteRequest: (requestId) => surfacesModule.deleteRequest(requestId),
    publishState: (state) => surfacesModule.publishState(JSON.stringify(state)),
    clearStore: () => surfacesModule.clearStore(),
    addRequestListener,
    addStartLinkListener,
  };
}
