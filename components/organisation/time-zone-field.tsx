import { useQuery } from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import { useState, type ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { OptionPicker, type Option } from "@/components/ui/option-picker";
import { LabelledGroup } from "@/components/ui/section";
import { SelectField } from "@/components/ui/select-field";
import { useDateFormatter } from "@/hooks/use-clock";
import { useApi } from "@/hooks/use-runtime";
import { describeError } from "@/libs/api/error-messages";
import { DateFormatter } from "@/libs/dates/date-formatter";
import { getTimeZoneCity, isTimeZoneSupported } from "@/libs/dates/time-zones";
import { showError } from "@/libs/feedback";
import { queryKeys } from "@/libs/sync/query-keys";
import { joinDetails } from "@/libs/text";

function toOption({ id, name }: { id: string; name?: string }): Option<string> {
  return { value: id, label: joinDetails(getTimeZoneCity(id), name) };
}

/** This phone's time zone, then the others by city. */
function listOptions(timeZones: { id: string; name: string }[]): Option<string>[] {
  const deviceZoneId = getCalendars()[0].timeZone ?? "UTC";
  const deviceZone = timeZones.find(({ id }) => id === deviceZoneId) ?? { id: deviceZoneId };
  const otherOptions = timeZones
    .filter(({ id }) => id !== deviceZoneId)
    .map(toOption)
    .sort((first, second) => (first.label < second.label ? -1 : 1));
  return [{ ...toOption(deviceZone), detail: "This phone’s time zone" }, ...otherOptions];
}

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactNode {
  const api = useApi();
  const { now } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: options = [], error } = useQuery({
    queryKey: queryKeys.timeZones,
    queryFn: async () => listOptions((await api.get("/time-zones")).items),
  });

  function selectTimeZone(timeZone: string): void {
    if (isTimeZoneSupported(timeZone)) onChange(timeZone);
    else
      showError(
        "This phone does not know that time zone",
        "Choose another city with the same time.",
      );
  }

  return (
    <LabelledGroup label="Time zone">
      <SelectField
        label="Time zone"
        value={options.find((option) => option.value === value)?.label ?? getTimeZoneCity(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      <AppText variant="caption" color="secondaryText">
        It is {new DateFormatter(value, now).formatTime(now)} there. Due dates, reservations,
        history and emails use this time zone.
      </AppText>
      {isPickerOpen && (
        <OptionPicker
          title="Time zone"
          searchLabel="Search by city or zone"
          options={options}
          selectedValue={value}
          emptyMessage={error ? describeError(error) : "The time zones are still loading."}
          onSelect={selectTimeZone}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </LabelledGroup>
  );
}
