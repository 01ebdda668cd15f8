export interface OpenIdProvider {
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

export const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
