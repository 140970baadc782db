import NetInfo from '@react-native-community/netinfo';

// Our own requests tell whether the API can be reached, so NetInfo has no need to probe Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(() => listener());
}
