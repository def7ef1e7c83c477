import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, Text, useColorScheme, View } from 'react-native';

import { SceneView } from '@/components/widget/scene-view';
import { FONT_NAMES } from '@/constants/fonts';
import { createLandscapeUri } from '@/dev/gallery/gallery-images';
import { createGalleryScenes } from '@/dev/gallery/gallery-samples';

/** Neutral wallpapers, against which white and black widgets both stand out. */
const PAGE_COLORS = {
  light: { backgroundColor: '#DAD6CC', color: '#3C4448' },
  dark: { backgroundColor: '#363C41', color: '#D5DADD' },
};

/** Every layout and state at every size, in the system's colour scheme. */
export function GalleryScreen(): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scenes = useMemo(() => createGalleryScenes(colorScheme, createLandscapeUri), [colorScheme]);
  const { backgroundColor, color } = PAGE_COLORS[colorScheme];
  return (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={styles.content}>
      {scenes.map(({ name, scene }) => (
        <View key={name} style={{ width: scene.size.width }}>
          <SceneView scene={scene} />
          <Text style={[styles.caption, { color }]}>{name}</Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The maximum width holds one sample's three sizes to a line.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    gap: 24,
    padding: 24,
    maxWidth: 940,
  },
  caption: { marginTop: 8, fontFamily: FONT_NAMES.inter.medium, fontSize: 12 },
});
