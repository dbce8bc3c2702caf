import type { Profile } from '@phusa/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  Welcome: undefined;
  Register: { phoneText: string };
  /** `phone` is in E.164 format. `profile` is present when registering. */
  Otp: { phone: string; profile?: Profile };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
