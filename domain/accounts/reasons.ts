export type AccountReason =
  | 'emailMalformed'
  | 'emailTaken'
  | 'passwordTooShort'
  | 'credentialsWrong'
  | 'loginDisabled'
  | 'alreadyMember';
