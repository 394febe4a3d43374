import { DEFAULT_WALK_SPEED_MPS, TRANSIT_MODES, type TransitMode } from '@transit/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenReturn } from '../../services/useScreenReturn';
import { useSettings } from '../../storage/storageHooks';
import { IconButton, LiveDataBanner, Screen, ScreenHeader, SIZE, SPACING } from '../../ui';
import { EndpointFields } from './form/EndpointFields';
import type { Journey, JourneyForm } from './form/journeyForm';
import { JourneySuggestions } from './form/JourneySuggestions';
import { OptionsSheet } from './form/OptionsSheet';
import { SaveRouteButton } from './form/SaveRouteButton';
import { TimeChips } from './form/TimeChips';
import { TimePickerSheet } from './form/TimePickerSheet';
import { OperatorWideAlerts } from './results/OperatorWideAlerts';
import { PlanProblemView, type PlannerActions } from './results/PlanProblemView';
import { ResultList } from './results/ResultList';
import { ResultsSkeleton } from './results/ResultsSkeleton';
import { useJourneyPlan } from './results/useJourneyPlan';

interface PlannerViewProps {
  form: JourneyForm;
  onChange: (changes: JourneyForm) => void;
  onEditEndpoint: (field: keyof Journey) => void;
  onOpenItinerary: (itineraryId: string, journey: Journey) => void;
}

export function PlannerView({
  form,
  onChange,
  onEditEndpoint,
  onOpenItinerary,
}: PlannerViewProps): ReactElement {
  const { t } = useTranslation();
  const { walkSpeedMps } = useSettings();
  const [modes, setModes] = useState<readonly TransitMode[]>(TRANSIT_MODES);
  const [openSheet, setOpenSheet] = useState<'time' | 'options' | null>(null);
  const plan = useJourneyPlan(form, modes);
  const { origin, destination, time } = form;
  const journey = origin && destination && { origin, destination };
  const hasChangedOptions = modes.length < TRANSIT_MODES.length || walkSpeedMps !== DEFAULT_WALK_SPEED_MPS;

  // Recent results stay as they are, even if the rider has walked on.
  useScreenReturn(() => {
    if (plan.isStale) plan.locateAgain();
  });

  const actions: PlannerActions = {
    tryAgain: plan.refreshData,
    chooseOrigin: () => onEditEndpoint('origin'),
    chooseDestination: () => onEditEndpoint('destination'),
    replaceCurrentLocation: () =>
      onEditEndpoint(origin?.type === 'currentLocation' ? 'origin' : 'destination'),
    chooseTime: () => setOpenSheet('time'),
    chooseDate: () => setOpenSheet('time'),
    changeOptions: () => setOpenSheet('options'),
  };

  function confirmTime(newTime: JourneyForm['time']): void {
    setOpenSheet(null);
    if (newTime === undefined && time === undefined) plan.refreshData();
    else onChange({ time: newTime });
  }

  const fields = (
    <View style={styles.fields}>
      <EndpointFields
        form={form}
        onEdit={onEditEndpoint}
        onSwap={() => onChange({ origin: destination, destination: origin })}
      />
      <TimeChips
        time={time}
        onChange={(newTime) => onChange({ time: newTime })}
        onOpenPicker={actions.chooseTime}
      />
    </View>
  );

  function renderWithoutResults(): ReactElement {
    if (plan.outcome === 'incompleteForm')
      return <JourneySuggestions form={form} onChange={onChange} onEdit={onEditEndpoint} />;
    if (plan.outcome !== 'loading' && plan.outcome !== 'results')
      return <PlanProblemView problem={plan.outcome} actions={actions} />;
    return (
      <>
        <View style={styles.earlierSpace}>
          {plan.status === 'reconnecting' && <LiveDataBanner status="reconnecting" style={styles.banner} />}
        </View>
        <ResultsSkeleton />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('planner.title')}>
        {journey && plan.outcome !== 'same_origin_and_destination' && <SaveRouteButton {...journey} />}
        <IconButton
          icon={SlidersHorizontal}
          label={t(hasChangedOptions ? 'planner.options.changed' : 'planner.options.title')}
          tone={hasChangedOptions ? 'inverse' : 'neutral'}
          onPress={actions.changeOptions}
        />
      </ScreenHeader>
      {journey && plan.data && plan.outcome === 'results' ? (
        <ResultList
          fields={fields}
          time={time}
          plan={plan.data}
          planState={plan}
          onOpen={(id) => onOpenItinerary(id, journey)}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {fields}
          {plan.data && <OperatorWideAlerts alerts={plan.data.alerts} style={styles.banner} />}
          {renderWithoutResults()}
        </ScrollView>
      )}
      {openSheet === 'time' && (
        <TimePickerSheet time={time} onClose={() => setOpenSheet(null)} onConfirm={confirmTime} />
      )}
      {openSheet === 'options' && (
        <OptionsSheet modes={modes} onChangeModes={setModes} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  fields: { gap: SPACING.xs },
  // Keeps the skeleton cards where the results will be, under the Earlier button.
  earlierSpace: { minHeight: SIZE.touchTarget },
  banner: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
