import { readFileSync } from 'node:fs';
import { InvalidArgumentError, Option, program } from 'commander';
import { z } from 'zod';
import { HOUR_MS, type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import { readSavedResponse, type SavedLocation } from '@/core/forecast/open-meteo/saved-response';
import type { ModelHours } from '@/core/score/model-hours';
import { scoreDay } from '@/core/score/rules/day-score';
import { summitDay } from '@/core/score/rules/summit';
import { WIND_UNITS, type WindUnit } from '@/core/units';
import { typedPath } from '../typed-path';
import { jsonReport, textReport } from './report';

interface Options {
  height?: number;
  date: UkDate;
  technical?: boolean;
  unit: WindUnit;
  json?: boolean;
}

/** The wind profile ends about here, well above Ben Nevis. It also catches a height in feet. */
const MAX_HEIGHT_M = 1500;

function parseHeight(text: string): number {
  const heightM = Number(/^\s*(\d[\d.]*)\s*m?\s*$/.exec(text.replace(/^1,(?=\d{3})/, '1'))?.[1]);
  if (heightM <= MAX_HEIGHT_M) return heightM;
  throw new InvalidArgumentError(`Give metres, from 0 to ${MAX_HEIGHT_M}, such as 1245.`);
}

function parseDate(text: string): UkDate {
  if (z.iso.date().safeParse(text).success) return text;
  throw new InvalidArgumentError('Give a real date as YYYY-MM-DD, such as 2027-01-09.');
}

function readText(file: string): string {
  try {
    // Unlike Buffer's decoder, this one drops a byte order mark.
    return new TextDecoder().decode(readFileSync(typedPath(file)));
  } catch (error) {
    return program.error(`error: cannot read ${file}: ${(error as Error).message}`);
  }
}

function readSaved(file: string, heightM?: number): SavedLocation {
  const result = readSavedResponse(readText(file), heightM);
  if ('hours' in result) return result;
  return program.error(
    `error: cannot use ${file}: ${result.problem}.\n` +
      'It must be an Open-Meteo response for the summit, in UTF-8, with metric units and timeformat=unixtime.',
  );
}

function checkCovers(file: string, { startMs, ...series }: ModelHours, date: UkDate): void {
  const hourCount = Math.max(...Object.values(series).map(({ length }) => length));
  if (hourCount === 0) program.error(`error: ${file} has none of the variables that are scored.`);
  const [first, last] = [ukDateAt(startMs), ukDateAt(startMs + (hourCount - 1) * HOUR_MS)];
  if (date < first || date > last) {
    program.error(`error: ${file} runs from ${first} to ${last}, so it does not cover ${date}.`);
  }
}

function heightOf(file: string, { elevationM }: SavedLocation): number {
  if (elevationM === undefined)
    return program.error(`error: ${file} has no elevation, so give --height.`);
  if (elevationM >= 0 && elevationM <= MAX_HEIGHT_M) return elevationM;
  return program.error(
    `error: ${file} is for ${elevationM} m, and the score is for 0 to ${MAX_HEIGHT_M} m.`,
  );
}

function explain(file: string, { height, date, technical = false, unit, json }: Options): void {
  const saved = readSaved(file, height);
  const heightM = height ?? heightOf(file, saved);
  checkCovers(file, saved.hours, date);
  const day = scoreDay(summitDay({ heightM, technical }, saved.hours, date));
  console.log(json ? jsonReport(day, unit) : textReport(day, heightM, unit));
}

program
  .name('npm run -s explain --')
  .description('Shows why a saved Open-Meteo response scores as it does.')
  .argument('<file>', 'a response with unix times; --height picks among several locations')
  .option(
    '--height <metres>',
    "the summit's height, by default the file's `elevation`",
    parseHeight,
  )
  .requiredOption('--date <YYYY-MM-DD>', 'the day to score, in the UK', parseDate)
  .option('--technical', 'the hill needs scrambling, so a lighter wind is a hazard')
  .addOption(new Option('--unit <unit>', 'for wind speeds').choices(WIND_UNITS).default('mph'))
  .option('--json', 'print JSON')
  .action(explain)
  .parse();
