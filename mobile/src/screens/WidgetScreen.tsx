import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTrips } from '../api/trips';
import AppText from '../components/AppText';
import Awaiting from '../components/Awaiting';
import Card from '../components/Card';
import Screen from '../components/Screen';
import { space } from '../lib/theme';
import WidgetGallery from '../widget/WidgetGallery';

const GUIDES = [
  {
    platform: 'ios',
    title: 'Add it on an iPhone',
    steps: [
      'Touch and hold an empty part of the home screen.',
      'Tap Edit, then Add Widget, or tap +.',
      'Choose Vacation Countdown and a size.',
      'For the lock screen, touch and hold it, then tap Customise.',
    ],
  },
  {
    platform: 'android',
    title: 'Add it on Android',
    steps: [
      'Touch and hold an empty part of the home screen.',
      'Tap Widgets, then Vacation Countdown.',
      'Drag it into place, and pull its edges to resize it.',
    ],
  },
];

export default function WidgetScreen(): ReactNode {
  const trips = useTrips();
  const inBrowser = Platform.OS === 'web';
  return (
    <Screen title="Widget">
      <AppText quiet>
        {inBrowser ? 'The phone app puts your next trip' : 'Your next trip,'} on your home screen.
        It changes overnight, even with the app closed.
      </AppText>
      {trips.data ? (
        <WidgetGallery trips={trips.data} />
      ) : (
        <Awaiting query={trips} what="your trips" />
      )}
      {GUIDES.filter(guide => inBrowser || guide.platform === Platform.OS).map(guide => (
        <Card key={guide.platform}>
          <AppText variant="heading" role="heading">
            {guide.title}
          </AppText>
          {guide.steps.map((step, index) => (
            <View key={step} style={styles.step}>
              <AppText variant="strong" quiet>
                {index + 1}
              </AppText>
              <AppText style={styles.words}>{step}</AppText>
            </View>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.m },
  words: { flex: 1 },
});
