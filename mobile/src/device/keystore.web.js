// A browser keeps the refresh token in an HttpOnly cookie, out of any script's reach.
export const TOKEN_DELIVERY = { cookie: true };

export async function saveTokens() {}

export const readTokens = async () => ({});

export async function eraseTokens() {}
