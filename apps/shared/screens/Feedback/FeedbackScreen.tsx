import {
  validateEmail,
  FEEDBACK_LENGTH,
  getFeedbackLength,
  validateFeedback,
} from '@placard/domain';
import { formatName, type Translate } from '@placard/messages';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  EmailField,
  FormContainer,
  FormField,
  InlineError,
  SuccessScreen,
} from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { useRestaurant } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { useFeedbackForm } from './useFeedbackForm';

function validateMessage(t: Translate, message: string): string | undefined {
  const errorId = validateFeedback(message);
  return errorId && t(`errors.${errorId}`);
}

function validateReplyEmail(t: Translate, email: string): string | undefined {
  const errorId = email.trim() ? validateEmail(email) : undefined;
  return errorId && t(`errors.${errorId}`);
}

function SubjectBanner({ restaurantId, onRemove }: { restaurantId: string; onRemove: () => void }) {
  const t = useTranslate();
  const { restaurant } = useRestaurant(restaurantId, { refetchOnMount: false });
  return (
    <Banner
      icon={ICONS.pin}
      message={
        restaurant
          ? t('account.feedback.subject', { name: formatName(t, restaurant) })
          : t('account.feedback.unknownSubject')
      }
      action={{ label: t('account.feedback.removeSubject'), onPress: onRemove }}
      isRounded
    />
  );
}

function SubjectButton({ restaurantId, onPress }: { restaurantId: string; onPress: () => void }) {
  const t = useTranslate();
  const { restaurant } = useRestaurant(restaurantId, { refetchOnMount: false });
  if (!restaurant) return null;
  const label = t('account.feedback.setSubject', { name: formatName(t, restaurant) });
  return <Button label={label} variant="outlined" onPress={onPress} />;
}

export function FeedbackScreen({ navigation, route }: StackScreenProps<'Feedback'>) {
  const t = useTranslate();
  const restaurantId = route.params?.restaurantId;
  const { control, draft, updateDraft, request, submitForm } = useFeedbackForm(restaurantId);

  if (request.status === 'sent') {
    return (
      <SuccessScreen
        title={t('account.feedback.successTitle')}
        message={t('account.feedback.successMessage')}
        action={{ label: t('account.done'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <FormContainer>
      <AppText color="secondary">{t('account.feedback.introduction')}</AppText>
      {draft.restaurantId !== null && (
        <SubjectBanner
          restaurantId={draft.restaurantId}
          onRemove={() => updateDraft({ restaurantId: null })}
        />
      )}
      {restaurantId !== undefined && restaurantId !== draft.restaurantId && (
        <SubjectButton restaurantId={restaurantId} onPress={() => updateDraft({ restaurantId })} />
      )}
      <FormField
        control={control}
        name="message"
        label={t('account.feedback.message')}
        validate={message => validateMessage(t, message)}
        onChangeText={message => updateDraft({ message })}
        multiline
      />
      <AppText variant="caption" color="secondary" style={styles.counter}>
        {t('account.feedback.characterCount', {
          length: getFeedbackLength(draft.message),
          count: FEEDBACK_LENGTH.max,
        })}
      </AppText>
      <EmailField
        control={control}
        name="replyEmail"
        label={t('account.feedback.replyEmail')}
        validate={email => validateReplyEmail(t, email)}
        onChangeText={replyEmail => updateDraft({ replyEmail })}
      />
      {request.status === 'outdated' && (
        <Banner
          tone="caution"
          icon={ICONS.info}
          message={t('account.feedback.outdated')}
          isRounded
        />
      )}
      <InlineError error={request.error} isRounded />
      <Button
        label={request.status === 'failed' ? t('common.retry') : t('account.feedback.send')}
        isLoading={request.status === 'sending'}
        onPress={submitForm}
      />
    </FormContainer>
  );
}

const styles = StyleSheet.create({ counter: { marginTop: -SPACING.md, textAlign: 'right' } });
