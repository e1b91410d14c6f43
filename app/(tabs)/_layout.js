import { Redirect } from "expo-router";
import { BottomTabBar, Tabs } from "expo-router/js-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppIcon from "../../components/AppIcon";
import MiniPlayer from "../../components/music/MiniPlayer";
import { formatBadgeCount } from "../../lib/countLabels";
import { FONT_FAMILIES, SPACING, TEXT_VARIANTS } from "../../lib/designTokens";
import { useNeedsOnboarding } from "../../lib/hooks/useNeedsOnboarding";
import { usePalette } from "../../lib/hooks/usePalette";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import { useUnreadMessageCount } from "../../lib/hooks/useUnreadMessageCount";

const TAB_BAR_CONTENT_HEIGHT = 60;
const TAB_ROUTES = [
  { name: "index", title: "Home", icon: "home" },
  { name: "events", title: "Events", icon: "calendar" },
  { name: "venues", title: "Places", icon: "location" },
  { name: "chat", title: "Chat", icon: "chatbubbles" },
  { name: "more", title: "More", icon: "grid" },
];

function buildTabOptions({ name, title, icon }, unreadCount) {
  return {
    title,
    tabBarButtonTestID: `tab-${name}`,
    tabBarAccessibilityLabel:
      unreadCount > 0 ? `${title}, ${unreadCount} unread` : title,
    tabBarBadge: unreadCount > 0 ? formatBadgeCount(unreadCount) : undefined,
    tabBarIcon: ({ focused, color }) => (
      <AppIcon
        name={focused ? icon : `${icon}-outline`}
        size={22}
        color={color}
      />
    ),
  };
}

function renderTabBar(tabBarProps) {
  return (
    <>
      <MiniPlayer />
      <BottomTabBar {...tabBarProps} />
    </>
  );
}

export default function TabBarLayout() {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const unreadMessageCount = useUnreadMessageCount();
  const needsOnboarding = useNeedsOnboarding();

  if (needsOnboarding) {
    return <Redirect href="/onboarding" />;
  }

  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [
          styles.tabBar,
          {
            height: TAB_BAR_CONTENT_HEIGHT + bottomPadding,
            paddingBottom: bottomPadding,
          },
        ],
      }}
    >
      {TAB_ROUTES.map((route) => (
        <Tabs.Screen
          key={route.name}
          name={route.name}
          options={buildTabOptions(
            route,
            route.name === "chat" ? unreadMessageCount : 0,
          )}
        />
      ))}
    </Tabs>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    scene: { backgroundColor: palette.page },
    tabBar: {
      paddingTop: SPACING.xs,
      borderColor: palette.border,
      backgroundColor: palette.card,
      elevation: 0,
    },
    // The navigator's default fontWeight would make Android replace the font.
    label: { ...TEXT_VARIANTS.footnote, fontWeight: "normal" },
    // The navigator sets `end`, which makes a wider badge extend across the icon.
    badge: {
      end: undefined,
      start: 20,
      top: -5,
      minWidth: 20,
      height: 20,
      paddingHorizontal: 2,
      borderRadius: 10,
      borderWidth: 2,
      borderColor: palette.card,
      fontFamily: FONT_FAMILIES.bold,
      fontSize: 11,
      lineHeight: 16,
      color: palette.onFill,
      backgroundColor: palette.accentFill,
    },
  });
}
