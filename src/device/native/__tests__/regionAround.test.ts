import { regionAround } from '../regionAround';

test('leaves the map alone when there is nothing to show', () => {
  expect(regionAround([])).toBeUndefined();
});

test('shows the streets around a lone pin', () => {
  expect(regionAround([{ lat: 41.88, lon: -87.63 }])).toEqual({
    latitude: 41.88,
    longitude: -87.63,
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  });
});

test('leaves room around the outermost pins', () => {
  const region = regionAround([
    { lat: 40, lon: -88 },
    { lat: 42, lon: -84 },
  ]);

  expect(region).toEqual({
    latitude: 41,
    longitude: -86,
    latitudeDelta: 3,
    longitudeDelta: 6,
  });
});

test('stays on the globe when the pins are a world apart', () => {
  const region = regionAround([
    { lat: 70, lon: -150 },
    { lat: -70, lon: 150 },
  ]);

  expect(region).toMatchObject({ latitudeDelta: 180, longitudeDelta: 360 });
});
