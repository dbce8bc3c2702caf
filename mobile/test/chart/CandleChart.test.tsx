import 'react-native-gesture-handler/jestSetup';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { isWorkletFunction } from 'react-native-worklets';
import * as panes from '../../src/chart/panes';
import * as tiles from '../../src/chart/tile';
import CandleChart from '../../src/components/chart/CandleChart';
import { i18n } from '../../src/i18n';
import { ALL_INDICATORS, buildSeries, buildWave } from './builders';

function buildChart(series, { onLoadOlder = null, onRender = () => {} } = {}) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <Profiler id="chart" onRender={onRender}>
          <CandleChart
            series={series}
            indicators={ALL_INDICATORS}
            timeframe="1m"
            tickSize={0.05}
            locale="en"
            width={374}
            height={560}
            initialBarWidth={4}
            onBarWidthChange={ignoreChange}
            onLoadOlder={onLoadOlder}
          />
        </Profiler>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function ignoreChange() {}

function listGestureConfigs(gesture = screen.UNSAFE_getByType(GestureDetector).props.gesture) {
  return gesture.gestures
    ? gesture.gestures.flatMap(part => listGestureConfigs(part))
    : [gesture.config];
}

afterEach(() => jest.restoreAllMocks());

test('a tick shows the new price without recomputing or redrawing the history', () => {
  const series = buildSeries(buildWave(1000));
  const buildPanes = jest.spyOn(panes, 'buildPanes');
  const buildTile = jest.spyOn(tiles, 'buildTile');
  render(buildChart(series));
  screen.rerender(buildChart({ ...series, liveCandle: { ...series.liveCandle, c: 3960 } }));
  expect(screen.getByTestId('last-price-tag', { hidden: true })).toHaveTextContent('198.00');
  expect(buildPanes).toHaveBeenCalledTimes(1);
  expect(buildTile).toHaveBeenCalledTimes(1);
});

test('a pan renders only when it nears the end of the tile', async () => {
  const onRender = jest.fn();
  render(buildChart(buildSeries(buildWave(1000)), { onRender }));
  const pan = listGestureConfigs().find(config => config.avgTouches);
  const panBy = changeX => act(async () => pan.onUpdate({ changeX }));
  await panBy(0);
  onRender.mockClear();
  for (let frame = 0; frame < 20; frame++) {
    await panBy(4);
  }
  expect(onRender).not.toHaveBeenCalled();
  await panBy(60);
  expect(onRender).toHaveBeenCalled();
});

test('every gesture callback is a worklet', () => {
  render(buildChart(buildSeries(buildWave(10))));
  const callbacks = listGestureConfigs().flatMap(config =>
    Object.entries(config).filter(([name]) => name.startsWith('on')),
  );
  expect(callbacks.length).toBeGreaterThan(0);
  expect(callbacks.filter(([, callback]) => !isWorkletFunction(callback))).toEqual([]);
});

test.each([
  [380, 1],
  [500, 0],
])('with %i bars, older ones are requested %i times', (barCount, callCount) => {
  const onLoadOlder = jest.fn();
  render(buildChart(buildSeries(buildWave(barCount)), { onLoadOlder }));
  expect(onLoadOlder).toHaveBeenCalledTimes(callCount);
});
