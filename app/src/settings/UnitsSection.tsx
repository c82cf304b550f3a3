import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { Chip } from '../ui/Chip';
import { SectionHeading } from '../ui/SectionHeading';
import { space } from '../ui/theme';

const CHOICES = [
  { units: 'metric', label: 'Metric (km)' },
  { units: 'imperial', label: 'Imperial (miles)' },
] as const;

export const UnitsSection = observer(function UnitsSection() {
  const { preferences } = useAppModel();
  return (
    <>
      <SectionHeading title="Units" />
      <View role="radiogroup" aria-label="Units" style={styles.choices}>
        {CHOICES.map(({ units, label }) => (
          <Chip
            key={units}
            role="radio"
            label={label}
            isOn={units === preferences.current.units}
            onPress={() => preferences.update({ units })}
          />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, paddingHorizontal: space.l },
});
