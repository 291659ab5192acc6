import { requireOptionalNativeModule } from 'expo';

/** The module of native/modules/RotundaIntents.swift, or null on Android. */
export const intentBridge = requireOptionalNativeModule('RotundaIntents');
