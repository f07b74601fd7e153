/** A browser may be the library's, so tokens last only as long as the tab. */
export const tokenStorage = {
  onSharedComputer: true,
  read: async (key) => JSON.parse(sessionStorage.getItem(key)),
  write: async (key, value) => sessionStorage.setItem(key, JSON.stringify(value)),
  remove: async (key) => sessionStorage.removeItem(key),
};
