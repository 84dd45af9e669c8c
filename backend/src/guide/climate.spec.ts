import { climateFile, typicalClimate, typicalSeaC } from './climate';

const PARIS = { latitude: 48.86, longitude: 2.35 };

it("gives an anchor's own figures", () => {
  expect(typicalClimate(PARIS, 7)).toEqual({ highC: 26, lowC: 16, rainDays: 7, estimated: false });
});

it('is cooler higher up, and says that it is an estimate', () => {
  const high = typicalClimate({ ...PARIS, elevation: 1045 }, 7);
  expect(high).toMatchObject({ estimated: true });
  expect(high.highC).toBeLessThanOrEqual(21);
});

it('gives nothing far from every anchor, and no sea inland', () => {
  expect(typicalClimate({ latitude: -37.1, longitude: -12.3 }, 1)).toBeNull();
  expect(typicalSeaC(PARIS, 7)).toBeNull();
});

it('has plausible anchors: nights below days, and summer on the right side of the equator', () => {
  const { anchors } = climateFile();
  const odd = anchors.filter(
    ({ highC, lowC, latitude }) =>
      highC.some((high, month) => high <= lowC[month]) ||
      (Math.abs(latitude) > 25 && Math.sign(highC[6] - highC[0]) !== Math.sign(latitude)),
  );
  expect(odd).toEqual([]);
  expect(anchors.length).toBeGreaterThanOrEqual(150);
});
