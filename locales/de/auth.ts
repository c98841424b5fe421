import type en from '@/locales/en/auth';

export default {
  tagline: 'Aufträge, Zeiten und Team-Chat',
  email: 'E-Mail',
  emailPlaceholder: 'name@example.org',
  emailInvalid: 'Gib deine E-Mail-Adresse ein',
  password: 'Passwort',
  passwordRequired: 'Gib dein Passwort ein',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  signIn: 'Anmelden',
  serverUnreachable:
    'Der Server ist nicht erreichbar. Zum Anmelden brauchst du Empfang. Bitte versuch es noch einmal.',
  forgotPassword: 'Passwort vergessen',
  accountHint: 'Dein Konto legt das Büro an.',
  resetIntro:
    'Wir schicken dir eine E-Mail mit einem Link, über den du ein neues Passwort wählst. Dafür brauchst du Empfang.',
  sendLink: 'Link senden',
  resetSentTitle: 'Schau in dein Postfach',
  resetSentHint:
    'Wenn es zu {{email}} ein Konto gibt, ist der Link unterwegs. Er gilt eine Stunde. Keine E-Mail? Schau im Spam-Ordner nach oder frag dein Büro.',
  backToSignIn: 'Zurück zur Anmeldung',
} satisfies typeof en;
