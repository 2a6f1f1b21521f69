import type { RequestOptions } from 'react-native-google-mobile-ads';

export const REQUEST_OPTIONS: RequestOptions = { requestNonPersonalizedAdsOnly: true };
