import { BAND_FLOORS, type User } from '@placard/domain';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AnnouncedText, AppText, Banner, Button, Icon, TextButton } from '../../../components';
import { CARD_SHADOW, CONTENT_COLUMN, ICONS, SPACING } from '../../../constants';
import { useServices, useTheme, useTranslate } from '../../../contexts';
import {
  useBottomInset,
  useFavorites,
  useMemberAction,
  useMeta,
  useRunningActions,
  useUser,
} from '../../../hooks';

/** Stays below Detail's scrolling content, where the Save button can be the last thing on screen. */
function BottomPanel({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <View style={[styles.panel, { borderColor: colors.border, backgroundColor: colors.card }]}>
      <View style={[styles.panelContent, { paddingBottom }]}>{children}</View>
    </View>
  );
}

function OfferPanel({ user, email }: { user: User; email: string }) {
  const t = useTranslate();
  const { alertOffer } = useServices();
  const runAction = useMemberAction();
  const isEnabling = useRunningActions().some(action => action.type === 'setAlerts');
  const [isOpen, setIsOpen] = useState(() => !alertOffer.wasOffered(user.id));
  const [isAccepted, setIsAccepted] = useState(false);
  useEffect(() => alertOffer.recordOffer(user.id), [alertOffer, user.id]);

  if (!isOpen) return null;
  if (user.alerts) {
    if (!isAccepted) return null;
    const message = user.emailConfirmed
      ? t('detail.alertOffer.enabled', { email })
      : t('detail.alertOffer.unconfirmed', { email });
    return (
      <BottomPanel>
        <Banner
          icon={ICONS.envelope}
          message={message}
          onDismiss={() => setIsOpen(false)}
          isRounded
        />
      </BottomPanel>
    );
  }

  function acceptOffer() {
    setIsAccepted(true);
    runAction({ type: 'setAlerts', enabled: true });
  }

  return (
    <BottomPanel>
      {/* Enlarged text scrolls, so that the buttons stay on screen. */}
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.description}
      >
        <View style={styles.heading}>
          <Icon icon={ICONS.bell} size={18} color="accent" />
          <AnnouncedText variant="rowTitle" style={styles.title}>
            {t('detail.alertOffer.title')}
          </AnnouncedText>
        </View>
        <AppText variant="caption" color="secondary">
          {t('account.alerts.scope', { points: BAND_FLOORS.B })}
        </AppText>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          label={t('detail.alertOffer.accept')}
          isLoading={isEnabling}
          onPress={acceptOffer}
        />
        <TextButton label={t('detail.alertOffer.decline')} onPress={() => setIsOpen(false)} />
      </View>
    </BottomPanel>
  );
}

/** Inline, because iOS cannot present a modal while Sign In's is closing, when a first save resumes. */
export function AlertOffer({ restaurantId }: { restaurantId: string }) {
  const { alertOffer } = useServices();
  const { user } = useUser();
  const canSendMail = useMeta()?.features.mail;
  const isSaved = useFavorites().favorites.some(saved => saved.restaurantId === restaurantId);
  const lastSavedId = useStore(alertOffer.lastSaveStore, state => state.restaurantId);

  if (!canSendMail || !user?.email || !isSaved || lastSavedId !== restaurantId) return null;
  return <OfferPanel user={user} email={user.email} />;
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '70%',
    borderTopWidth: StyleSheet.hairlineWidth,
    boxShadow: CARD_SHADOW,
  },
  panelContent: {
    flexShrink: 1,
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  description: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
