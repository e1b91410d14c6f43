import { ScrollView, StyleSheet } from "react-native";
import AppText from "../components/AppText";
import EmptyListNotice from "../components/EmptyListNotice";
import OfflineNotice from "../components/OfflineNotice";
import PillButton from "../components/PillButton";
import ScreenContainer from "../components/ScreenContainer";
import ScreenHeader from "../components/ScreenHeader";
import SkeletonList from "../components/SkeletonList";
import ForecastDayRow from "../components/weather/ForecastDayRow";
import TodayForecastCard from "../components/weather/TodayForecastCard";
import { RESORT } from "../functions/domain/resort";
import { SPACING } from "../lib/designTokens";
import { useCurrentTime } from "../lib/hooks/useCurrentTime";
import { useExternalLink } from "../lib/hooks/useExternalLink";
import { useForecast } from "../lib/hooks/useForecast";
import { formatRecentTime } from "../lib/timeLabels";

/** The data's licence, CC BY 4.0, requires this link beside it. */
const ATTRIBUTION_URL = "https://open-meteo.com/";

function ForecastContent() {
  const { days, todayDate, fetchedAt, isLoading, isOffline, refreshForecast } =
    useForecast();
  const nowMs = useCurrentTime();
  const openExternalLink = useExternalLink();

  if (isLoading) {
    return <SkeletonList label="Loading the forecast" rowCount={5} />;
  }
  if (days.length === 0) {
    return (
      <EmptyListNotice
        size="large"
        icon="cloud-offline"
        title="Forecast unavailable"
        message="Check your signal and try again."
        actions={[{ label: "Try again", onPress: refreshForecast }]}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <OfflineNotice isOffline={isOffline} syncedAt={fetchedAt} />
      {days.map((day) =>
        day.date === todayDate ? (
          <TodayForecastCard key={day.date} day={day} />
        ) : (
          <ForecastDayRow key={day.date} day={day} todayDate={todayDate} />
        ),
      )}
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        style={styles.updateTime}
      >
        {`Updated ${formatRecentTime(fetchedAt, nowMs)}`}
      </AppText>
      <PillButton
        role="link"
        variant="text"
        size="small"
        label="Weather data by Open-Meteo.com"
        onPress={() => openExternalLink(ATTRIBUTION_URL)}
      />
    </ScrollView>
  );
}

export default function WeatherScreen() {
  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title="Weather"
          subtitle={`Five days in ${RESORT.name}`}
        />
      }
    >
      <ForecastContent />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  updateTime: { marginTop: SPACING.sm },
});
