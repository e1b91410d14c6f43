import { StyleSheet, View } from "react-native";
import { formatCalendarDate } from "../../functions/domain/calendarDate";
import { SPACING } from "../../lib/designTokens";
import {
  formatForecastDayName,
  formatTemperature,
  formatUvIndex,
  formatWindSpeed,
  getWeatherCondition,
} from "../../lib/forecastLabels";
import AppText from "../AppText";
import CompactRow from "../CompactRow";
import IconTile from "../IconTile";
import MetadataLine from "../MetadataLine";

export default function ForecastDayRow({ day, todayDate }) {
  const condition = getWeatherCondition(day.conditionCode);
  const highText = formatTemperature(day.tempMaxC);
  const lowText = formatTemperature(day.tempMinC);

  return (
    <CompactRow
      title={formatForecastDayName(day.date, todayDate)}
      subtitle={`${formatCalendarDate(day.date, "d MMM")} · ${condition.label}`}
      leading={
        <IconTile
          icon={condition.icon}
          size={52}
          color={day.date < todayDate ? "secondaryText" : "accent"}
        />
      }
      trailing={
        <View
          accessible
          aria-label={`High ${highText}, low ${lowText}`}
          style={styles.temperatures}
        >
          <AppText variant="title">{highText}</AppText>
          <AppText variant="detailMedium" color="secondaryText">
            {lowText}
          </AppText>
        </View>
      }
    >
      <MetadataLine
        icon="flag"
        text={`${formatWindSpeed(day.windKph)} · ${formatUvIndex(day.uvIndex)}`}
      />
    </CompactRow>
  );
}

const styles = StyleSheet.create({
  temperatures: { alignItems: "flex-end", paddingRight: SPACING.xs },
});
