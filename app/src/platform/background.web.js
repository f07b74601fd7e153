export const createBackground = () => ({ start: async () => {}, stop: async () => {} });
