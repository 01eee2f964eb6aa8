import { HOUR_MS } from '@rowlark/core';
import cors from 'cors';
import express, { type Express } from 'express';
import { unparse } from 'papaparse';

const STEP_MS = 5_000;
const PLACES = ['North Ridge', 'Salt Flats', 'Harbour Point', 'Elk Valley', 'Cinder Cone'];

/** A value that drifts about `middle` as `step` grows. The same step always gives the same value. */
function drift(step: number, middle: number, swing: number): number {
  return Number((middle + swing * (0.7 * Math.sin(step / 9) + 0.3 * Math.sin(step * 1.7))).toFixed(1));
}

function timeOf(step: number): string {
  return new Date(step * STEP_MS).toISOString();
}

/** The latest twenty, newest first. One is added at every second step. */
function quakes(step: number): { id: string; step: number; mag: number; place: string; depth: number }[] {
  return Array.from({ length: 20 }, (_, age) => {
    const serial = Math.floor(step / 2) - age;
    return {
      id: `q${serial.toString(36)}`,
      step: serial * 2,
      mag: drift(serial * 5, 3, 2),
      place: PLACES[serial % PLACES.length] ?? '',
      depth: drift(serial * 3, 20, 18),
    };
  });
}

/** Made-up data in the shapes that real sources have. */
const REPLIES: Record<string, (step: number) => string | object> = {
  'stations.json': (step) =>
    PLACES.map((station, i) => ({ station, bikes: Math.round(drift(step + i * 13, 10, 9)), docks: 20 })),
  'quakes.csv': (step) =>
    unparse(quakes(step).map(({ step: at, ...quake }) => ({ time: timeOf(at), ...quake }))),
  'quakes.geojson': (step) => ({
    type: 'FeatureCollection',
    features: quakes(step).map(({ id, step: at, depth, ...properties }) => ({
      type: 'Feature',
      properties: { ...properties, time: at * STEP_MS },
      geometry: { type: 'Point', coordinates: [drift(at, -120, 4), drift(at * 2, 37, 3), depth] },
      id,
    })),
  }),
  'forecast.json': (step) => {
    const hours = Array.from({ length: 48 }, (_, ahead) => Math.floor((step * STEP_MS) / HOUR_MS) + ahead);
    return {
      current: { time: timeOf(step), temperature: drift(step, 14, 3) },
      hourly: {
        time: hours.map((hour) => new Date(hour * HOUR_MS).toISOString()),
        temperature: hours.map((hour) => drift(hour * 2.4, drift(step, 14, 3), 6)),
        wind: hours.map((hour) => drift(hour, 18, 12)),
      },
    };
  },
  'sensor.json': (step) => ({
    temperature: drift(step, 22, 3),
    humidity: Math.round(drift(step + 20, 60, 15)),
  }),
  'coin.json': (step) => ({ larkcoin: { usd: drift(step, 640, 40), eur: drift(step, 590, 37) } }),
};

/** Its front page lists the feeds. */
export function sampleFeedsApp(): Express {
  const app = express().use(cors());
  for (const [name, reply] of Object.entries(REPLIES)) {
    app.get(`/${name}`, (_request, response) => {
      response.type(name).send(reply(Math.floor(Date.now() / STEP_MS)));
    });
  }
  const links = Object.keys(REPLIES).map((name) => `<li><a href="/${name}">${name}</a></li>`);
  return app.get('/', (_request, response) => {
    response.send(
      `<!doctype html><title>Sample feeds</title><h1>Sample feeds</h1><ul>${links.join('')}</ul>`,
    );
  });
}
