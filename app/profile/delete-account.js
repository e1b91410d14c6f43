import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import TextSections from "../../components/legal/TextSections";
import NoticeBanner from "../../components/NoticeBanner";
import PillButton from "../../components/PillButton";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import StickyBar from "../../components/StickyBar";
import SurfaceCard from "../../components/SurfaceCard";
import SwitchRow from "../../components/SwitchRow";
import { ACCOUNT_DELETION_SECTIONS } from "../../functions/domain/privacyNotice";
import { useConfirmDialog } from "../../lib/contexts/OverlayContext";
import { useSession } from "../../lib/contexts/SessionContext";
import { SPACING } from "../../lib/designTokens";
import { useAccountDeletion } from "../../lib/hooks/useAccountDeletion";
import { useIsOffline } from "../../lib/hooks/useIsOffline";

export default function AccountDeletionScreen() {
  const { email } = useSession();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmDialog();
  const { requestDeletion, isDeleting, errorMessage } = useAccountDeletion();
  const [shouldDeleteMessages, setShouldDeleteMessages] = useState(false);

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: "Delete your account?",
      message: "This can't be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      await requestDeletion({ shouldDeleteMessages });
    }
  }

  const footer = (
    <StickyBar style={styles.footer}>
      {errorMessage && (
        <NoticeBanner
          tone="error"
          title="Couldn't delete your account"
          message={errorMessage}
        />
      )}
      {!errorMessage && isOffline && (
        <NoticeBanner
          icon="cloud-offline"
          message="You need a connection to delete your account."
        />
      )}
      <PillButton
        label="Delete my account"
        icon="trash"
        variant="danger"
        isBusy={isDeleting}
        onPress={confirmAndDelete}
      />
    </StickyBar>
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title="Delete account" subtitle={email} />}
      footer={footer}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SurfaceCard>
          <TextSections sections={ACCOUNT_DELETION_SECTIONS} />
        </SurfaceCard>
        <SurfaceCard>
          <SwitchRow
            label="Delete my messages too"
            hint="Removes everything you wrote in the resort chat and in direct messages."
            value={shouldDeleteMessages}
            onValueChange={setShouldDeleteMessages}
            isDisabled={isDeleting}
          />
        </SurfaceCard>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.gutter },
  footer: { flexDirection: "column", alignItems: "stretch" },
});
