import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  strikethrough,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import { LIVE_ACTIVITY_NAME } from '@train-times/core/follow/lock-screen';
import type { FollowState } from '@train-times/core/follow/state-schema';
import { createLiveActivity, type LiveActivityEnvironment, type LiveActivityLayout } from 'expo-widgets';

/**
 * The `'widget'` directive compiles this function to a string that the widget extension evaluates. It can refer only to
 * its parameters and to @expo/ui, so the status colours of ui/theme.ts are repeated here.
 */
function FollowActivity(state: FollowState, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const palettes = {
    light: { ink: '#101216', onInk: '#FFFFFF', muted: '#5A606B', good: '#0A7340', warning: '#935400', bad: '#C0201C' },
    dark: { ink: '#F4F5F7', onInk: '#0D0E10', muted: '#A2A8B3', good: '#4FD18B', warning: '#FFB840', bad: '#FF8078' },
  };
  type Palette = typeof palettes.light;

  const { row, phase, departsAt, arrivesAt, generatedAt } = state;
  const isLive = state.isLive && !environment.isStale;
  const isTicking = isLive && !state.hasEnded;
  const tone = row.tone === 'good' && !isLive ? 'muted' : row.tone;
  const eventAt = phase === 'waiting' ? departsAt : arrivesAt;

  const createInterval = (from: number | null, to: number | null) =>
    isTicking && from !== null && to !== null && from < to ? { lower: new Date(from), upper: new Date(to) } : null;
  const countdownInterval = createInterval(generatedAt, eventAt);
  const journeyInterval = phase === 'waiting' ? null : createInterval(departsAt, arrivesAt);

  const styleText = (size: number, colour: string) => [
    font({ size, weight: 'semibold' }),
    foregroundStyle(colour),
    monospacedDigit(),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const cancelled = strikethrough({ isActive: row.isCancelled, pattern: 'solid' });

  const renderPlatform = (palette: Palette, size: number, prefix: string) =>
    row.platform === null ? null : (
      <Text
        modifiers={[
          ...styleText(size, palette.onInk),
          padding({ horizontal: size / 3, vertical: size / 6 }),
          background(row.isPlatformChanged ? palette.warning : palette[isLive ? 'ink' : 'muted']),
          cornerRadius(6),
        ]}
      >
        {prefix + row.platform}
      </Text>
    );

  // Timer text takes all the width that it is offered, so it needs a frame.
  const renderCountdown = (colour: string) =>
    countdownInterval && (
      <Text
        timerInterval={countdownInterval}
        modifiers={[...styleText(14, colour), multilineTextAlignment('trailing'), frame({ width: 56 })]}
      />
    );

  const renderDetails = (palette: Palette, inset: number) => (
    <VStack alignment="leading" spacing={5} modifiers={[padding({ all: inset })]}>
      <HStack>
        <Text modifiers={styleText(14, row.isCancelled ? palette.bad : palette.ink)}>{state.headline}</Text>
        <Spacer />
        {renderCountdown(palette.ink)}
      </HStack>
      <HStack spacing={10}>
        <Text modifiers={[...styleText(26, palette.ink), cancelled]}>{row.time}</Text>
        <Text modifiers={[...styleText(18, palette.ink), cancelled]}>{row.destination}</Text>
        <Spacer />
        {renderPlatform(palette, 18, 'Plat ')}
      </HStack>
      <HStack>
        <Text modifiers={styleText(14, palette[tone])}>{row.status}</Text>
        <Spacer />
        <Text modifiers={styleText(12, isLive ? palette.muted : palette.warning)}>
          {`${isLive ? 'Updated' : 'Not live · last updated'} ${state.updatedTime}`}
        </Text>
      </HStack>
      <Text modifiers={styleText(13, state.portionAdvice ? palette.warning : palette.muted)}>
        {state.portionAdvice ?? state.caption}
      </Text>
      {journeyInterval && (
        <ProgressView
          timerInterval={journeyInterval}
          countsDown={false}
          modifiers={[labelsHidden(), tint(palette.ink)]}
        />
      )}
    </VStack>
  );

  // The Dynamic Island is always black.
  const island = palettes.dark;
  const icon = <Image systemName="tram.fill" color={island[tone]} />;
  return {
    banner: renderDetails(palettes[environment.colorScheme], 14),
    expandedBottom: renderDetails(island, 4),
    compactLeading: renderPlatform(island, 14, 'P') ?? icon,
    compactTrailing: renderCountdown(island[tone]) ?? (
      <Text modifiers={styleText(14, island[tone])}>{isLive ? row.status : 'Not live'}</Text>
    ),
    minimal: renderPlatform(island, 14, '') ?? icon,
  };
}

export const followActivityFactory = createLiveActivity(LIVE_ACTIVITY_NAME, FollowActivity);
