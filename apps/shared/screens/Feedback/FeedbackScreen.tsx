import { emailProblem, FEEDBACK_LENGTH, feedbackLength, feedbackProblem } from '@placard/domain';
import { countOf, displayName } from '@placard/messages';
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
import { useRestaurant } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { useFeedbackForm } from './useFeedbackForm';

const validateReplyEmail = (value: string) => (value.trim() ? emailProblem(value) : undefined);

function SubjectBanner({ restaurantId, onRemove }: { restaurantId: string; onRemove: () => void }) {
  const { restaurant } = useRestaurant(restaurantId, { refetchOnMount: false });
  return (
    <Banner
      icon={ICONS.pin}
      message={`About ${restaurant ? displayName(restaurant) : 'a restaurant'}`}
      action={{ label: 'Remove', onPress: onRemove }}
      isRounded
    />
  );
}

function SubjectButton({ restaurantId, onPress }: { restaurantId: string; onPress: () => void }) {
  const { restaurant } = useRestaurant(restaurantId, { refetchOnMount: false });
  if (!restaurant) return null;
  const label = `Make this message about ${displayName(restaurant)}`;
  return <Button label={label} variant="outlined" onPress={onPress} />;
}

export function FeedbackScreen({ navigation, route }: StackScreenProps<'Feedback'>) {
  const restaurantId = route.params?.restaurantId;
  const { control, draft, updateDraft, request, submitForm } = useFeedbackForm(restaurantId);

  if (request.status === 'sent') {
    return (
      <SuccessScreen
        title="Thank you. Your message was sent."
        message="If you left an address, any reply will go there."
        action={{ label: 'Done', onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <FormContainer>
      <AppText color="secondary">
        Questions and corrections reach the Placard team. To report a restaurant to the health
        department, call 311.
      </AppText>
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
        label="Message"
        validate={feedbackProblem}
        onChangeText={message => updateDraft({ message })}
        multiline
      />
      <AppText variant="caption" color="secondary" style={styles.counter}>
        {feedbackLength(draft.message)} of {countOf(FEEDBACK_LENGTH.max, 'character')}
      </AppText>
      <EmailField
        control={control}
        name="replyEmail"
        label="Reply email (optional)"
        validate={validateReplyEmail}
        onChangeText={replyEmail => updateDraft({ replyEmail })}
      />
      {request.status === 'outdated' && (
        <Banner
          tone="caution"
          icon={ICONS.info}
          message="Your message was sent without your last change. Send it again to update it."
          isRounded
        />
      )}
      <InlineError error={request.error} isRounded />
      <Button
        label={request.status === 'failed' ? 'Retry' : 'Send'}
        isLoading={request.status === 'sending'}
        onPress={submitForm}
      />
    </FormContainer>
  );
}

const styles = StyleSheet.create({ counter: { marginTop: -SPACING.md, textAlign: 'right' } });
