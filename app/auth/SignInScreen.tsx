import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Logo from '@/components/Logo';
import OtherUsersItemsBanner from '@/components/OtherUsersItemsBanner';
import PasswordField from '@/components/PasswordField';
import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing, touchTarget } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/hooks/useSession';
import { createStyles } from '@/hooks/useTheme';
import { getErrorCode } from '@/services/errors';
import type { ScreenProps } from '@/types/routes';

import EmailField from './EmailField';
import { createSignInSchema } from './schemas';

const END_REASON_CODES = { inactive: 'inactive', expired: 'unauthorized' } as const;
/** Below this window height, the full-size logo pushes the form's last line off the screen. */
const MIN_FULL_LOGO_HEIGHT = 700;

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = useWindowDimensions().height < MIN_FULL_LOGO_HEIGHT;
  const { signIn, endReason } = useSession();
  const { getCodeMessage } = useErrorMessage();
  const { control, formState, handleSubmit, getValues, setError, setFocus } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });

  const handleSignIn = handleSubmit(async ({ email, password }) => {
    try {
      await signIn(email, password);
    } catch (error) {
      const code = getErrorCode(error);
      const message = code === 'no_connection' ? t('auth.serverUnreachable') : getCodeMessage(code);
      setError('root', { message });
    }
  });

  const endMessage =
    endReason && formState.submitCount === 0
      ? getCodeMessage(END_REASON_CODES[endReason])
      : undefined;
  const errorMessage = formState.errors.root?.message ?? endMessage;

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        // Keeps the sign-in button above the keyboard.
        bottomOffset={touchTarget.primary + 2 * spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.form}>
          <View style={[styles.brand, isShort && styles.shortBrand]}>
            <View style={styles.logoPanel}>
              <Logo size={isShort ? 56 : 84} />
            </View>
            <Text
              role="heading"
              variant="title"
              color="primary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.name}
            >
              Waldtakt
            </Text>
            <Text color="textSecondary" align="center">
              {t('auth.tagline')}
            </Text>
          </View>
          {!!errorMessage && <Banner tone="error" title={errorMessage} />}
          <OtherUsersItemsBanner />
          <EmailField
            control={control}
            name="email"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => handleSignIn()}
          />
          <Button label={t('auth.signIn')} busy={formState.isSubmitting} onPress={handleSignIn} />
          <Button
            variant="text"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          />
        </View>
        <Text variant="small" color="textSecondary" align="center">
          {t('auth.accountHint')}
        </Text>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.lg },
  shortBrand: { marginBottom: 0 },
  logoPanel: {
    marginBottom: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 28,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  name: { fontSize: 30, lineHeight: 36 },
}));
