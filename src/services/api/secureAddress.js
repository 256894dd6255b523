/** Passwords and children's answers travel only over HTTPS. */
export function secureAddress(address) {
  if (!/^https:\/\/[^/]/i.test(address ?? '')) {
    throw new Error('Tenleaf needs an https: address for its server. Set EXPO_PUBLIC_API_URL.');
  }
  return address.replace(/\/+$/, '');
}
