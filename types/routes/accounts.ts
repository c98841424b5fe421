export type AuthRoutes = {
  SignIn: undefined;
  ForgotPassword: { email: string };
};

export type AccountRoutes = {
  /** `itemId` names a refused outbox item that saving replaces. */
  EmergencyContact: { itemId: string } | undefined;
  ChangePassword: undefined;
  Diagnostics: undefined;
  Sync: undefined;
};
