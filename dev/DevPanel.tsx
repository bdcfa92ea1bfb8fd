import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Sheet } from '../src/components/overlay/Sheet';
import { Button } from '../src/components/ui/Button';
import { SectionFrame } from '../src/components/ui/Section';
import { SegmentedControl } from '../src/components/ui/SegmentedControl';
import { DEV_OPTIONS, type DevSettings, useDevSettings } from './devSettings';

const TITLES: Record<keyof DevSettings, string> = {
  relay: 'Relay: the local one, or a fake',
  billing: 'Fake store',
  permissions: 'Browser preview: camera, photos and unlock',
};

export function DevPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const settings = useDevSettings();
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Wrench color="white" size={11} />
      </Pressable>
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <Sheet title="Developer panel" onDismiss={() => setIsOpen(false)}>
        {(Object.keys(TITLES) as (keyof DevSettings)[]).map((name) => (
          <SectionFrame key={name} title={TITLES[name]}>
            <SegmentedControl<string>
              label={TITLES[name]}
              options={DEV_OPTIONS[name]}
              value={settings[name]}
              getOptionLabel={String}
              onChange={(option) => useDevSettings.setState({ [name]: option })}
            />
          </SectionFrame>
        ))}
        <Button label="Close panel" onPress={() => setIsOpen(false)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '30%',
    right: 0,
    paddingVertical: 16,
    paddingHorizontal: 2,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#5f6678',
  },
});
