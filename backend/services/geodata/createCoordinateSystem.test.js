import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { computeDistanceM } from '@barazda/core';
import { createSystemFromIdentifier, createSystemFromPrj } from './createCoordinateSystem.js';
import { reprojectFeatures } from './reprojectFeatures.js';

// Each `point` is `expectedPosition` as converted by gdaltransform (GDAL 3.6, PROJ 9.1).
const CONTROL_POINTS = JSON.parse(
  readFileSync(
    new URL('../../../test/fixtures/boundaries/gdalControlPoints.json', import.meta.url),
  ),
);
const EOV = CONTROL_POINTS.find(({ code }) => code === 23700);

function convertPoints(system, ...points) {
  const features = points.map((coordinates) => ({ geometry: { type: 'Point', coordinates } }));
  return reprojectFeatures(features, system).map(({ geometry }) => geometry?.coordinates ?? null);
}

function assertPlacement(system, { point, expectedPosition }) {
  const errorM = computeDistanceM(convertPoints(system, point)[0], expectedPosition);
  assert.ok(errorM < 1, `${system.name} is ${errorM} m from GDAL's position`);
}

describe('coordinate systems agree with GDAL within 1 m', () => {
  for (const controlPoint of CONTROL_POINTS) {
    const { code, esriWkt, ogcWkt, expectedPosition } = controlPoint;
    it(`EPSG:${code} at ${expectedPosition}, by ESRI WKT, OGC WKT and code`, async () => {
      assertPlacement(await createSystemFromPrj(esriWkt), controlPoint);
      assertPlacement(await createSystemFromPrj(ogcWkt), controlPoint);
      assertPlacement(
        await createSystemFromIdentifier(`urn:ogc:def:crs:EPSG::${code}`),
        controlPoint,
      );
    });
  }

  it('in every spelling of the identifier', async () => {
    for (const identifier of [
      'epsg:23700',
      'urn:ogc:def:crs:EPSG:6.3:23700',
      'http://www.opengis.net/def/crs/EPSG/0/23700',
    ]) {
      assertPlacement(await createSystemFromIdentifier(identifier), EOV);
    }
    assertPlacement(await createSystemFromPrj('PROJCRS["HD72 / EOV",ID["EPSG",23700]]'), EOV);
  });

  it('under the names that older software writes', async () => {
    const replacements = [
      [23700, '_Azimuth_Center', ''],
      [23700, /Hotine\w+/, 'Swiss_Oblique_Cylindrical'],
      [5514, 'D_S_JTSK', 'Jednotne_Trigonometricke_Site_Katastralni'],
    ];
    for (const [code, currentName, oldName] of replacements) {
      const controlPoint = CONTROL_POINTS.find((candidate) => candidate.code === code);
      const wkt = controlPoint.esriWkt.replace(currentName, oldName);
      assertPlacement(await createSystemFromPrj(wkt), controlPoint);
    }
  });

  it('for an unknown datum that states its shift', async () => {
    const wkt = EOV.esriWkt
      .replace('D_Hungarian_1972', 'D_Local')
      .replace('298.247167427]', '$&,TOWGS84[52.17,-71.82,-14.9,0,0,0,0]');
    assertPlacement(await createSystemFromPrj(wkt), EOV);
  });
});

describe('refusals', () => {
  const refusedTexts = [
    ['an unknown datum', EOV.esriWkt.replace('D_Hungarian_1972', 'D_Local'), 'unknownDatum'],
    ['an unknown projection', EOV.esriWkt.replace(/Hotine\w+/, 'Other'), 'unknownCoordinateSystem'],
    ['a local system', 'LOCAL_CS["Site",UNIT["metre",1]]', 'unknownCoordinateSystem'],
    ['WKT 2 without a code', 'PROJCRS["HD72 / EOV"]', 'unknownCoordinateSystem'],
    ['text that is not WKT', 'Projection UTM', 'unknownCoordinateSystem'],
  ];
  for (const [description, text, reason] of refusedTexts) {
    it(description, () => assert.rejects(createSystemFromPrj(text), { reason }));
  }

  it('an unknown code', () =>
    assert.rejects(createSystemFromIdentifier('EPSG:999999'), {
      reason: 'unknownCoordinateSystem',
    }));

  it('projected coordinates without a system', () => {
    assert.throws(() => convertPoints(null, EOV.point), { reason: 'missingCoordinateSystem' });
  });

  it('degrees or swapped axes in a file that declares EOV', async () => {
    const system = await createSystemFromPrj(EOV.esriWkt);
    for (const point of [EOV.expectedPosition, EOV.point.toReversed()]) {
      assert.throws(() => convertPoints(system, point), { reason: 'coordinatesOutsideSystem' });
    }
  });

  it('only the misplaced feature, if the others are in the area of use', async () => {
    const positions = convertPoints(
      await createSystemFromPrj(EOV.esriWkt),
      [0, 0],
      EOV.point,
      EOV.point,
    );
    assert.deepEqual(positions.map(Boolean), [false, true, true]);
  });
});
