import { useRouter } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import NoticeBanner from "../../components/NoticeBanner";
import AccountGroup from "../../components/profile/AccountGroup";
import AppearanceGroup from "../../components/profile/AppearanceGroup";
import DisplayNameRow from "../../components/profile/DisplayNameRow";
import GuestSummary from "../../components/profile/GuestSummary";
import PrivacyGroup from "../../components/profile/PrivacyGroup";
import ProfileSummary from "../../components/profile/ProfileSummary";
import StayRow from "../../components/profile/StayRow";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { useSession } from "../../lib/contexts/SessionContext";
import { CATEGORY_HUES, SPACING } from "../../lib/designTokens";
import { useIsOffline } from "../../lib/hooks/useIsOffline";

export default function ProfileScreen() {
  const router = useRouter();
  const { profile, email } = useSession();
  const isOffline = useIsOffline();

  return (
    <ScreenContainer header={<ScreenHeader title="Profile" />}>
      {/* The name sheet is a descendant, so without keyboardShouldPersistTaps its button needs two taps. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {profile && isOffline && (
          <NoticeBanner
            icon="cloud-offline"
            message="You're offline. Changes are kept on this phone and sent when you're back online."
            style={styles.offlineNotice}
          />
        )}
        {profile ? (
          <ProfileSummary profile={profile} email={email} />
        ) : (
          <GuestSummary />
        )}
        <MenuGroup title="About you">
          {profile && <DisplayNameRow displayName={profile.displayName} />}
          <StayRow />
          {profile && (
            <MenuRow
              icon="images"
              iconColor={CATEGORY_HUES.club}
              title="My photos"
              subtitle="See or delete what you've added"
              onPress={() => router.navigate("/profile/photos")}
            />
          )}
        </MenuGroup>
        {profile && <PrivacyGroup allowContact={profile.allowContact} />}
        <AppearanceGroup />
        {profile && <AccountGroup />}
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xxl },
  offlineNotice: { marginHorizontal: SPACING.gutter, marginTop: SPACING.lg },
});
