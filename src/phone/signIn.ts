import * as Apple from 'expo-apple-authentication';
import { AuthRequest } from 'expo-auth-session';
import * as crypto from 'expo-crypto';
import * as webBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import type { SignInPlatform } from '@/services/auth/platform';

export const signInPlatform: SignInPlatform = {
  signIn: {
    AuthRequest,
    webBrowser,
    crypto,
    appleSheet: Platform.OS === 'ios' ? Apple : undefined,
    clientIds: {
      kakao: process.env.EXPO_PUBLIC_KAKAO_CLIENT_ID,
      naver: process.env.EXPO_PUBLIC_NAVER_CLIENT_ID,
      apple: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    },
  },
};
