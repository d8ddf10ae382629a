import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { createPracticeWeather } from '@fishing-chart/dev/conditions/practiceWeather';
import { updateForecast } from '@fishing-chart/server/forecast/forecastJob';
import type { Phone } from './Phone';
import type { Site } from './Site';

const HAURAKI_GULF_BOUNDS: Bounds = [173.5, -38, 176.5, -35.5];

/** Stores a run of practice weather on the server. */
export function publishForecast(site: Site, bounds = HAURAKI_GULF_BOUNDS) {
  return updateForecast({
    ...site.backend.context,
    source: createPracticeWeather(bounds),
    reportError(error) {
      throw error;
    },
  });
}

export function getTimeSlider({ page }: Phone) {
  return page.getByRole('slider', { name: 'Forecast time' });
}

/** Drags from the slider's middle to `fraction` of its width. */
export async function dragTimeSlider(phone: Phone, fraction: number) {
  const { mouse } = phone.page;
  await getTimeSlider(phone).hover();
  const { x, y, width, height } = (await getTimeSlider(phone).boundingBox())!;
  await mouse.down();
  await mouse.move(x + width * fraction, y + height / 2, { steps: 5 });
  await mouse.up();
}

export async function showForecastOnChart(phone: Phone) {
  await phone.pressButton('Chart tools');
  await phone.pressButton('Forecast');
}

export function getReadout({ page }: Phone, label: string) {
  return page.getByRole('group', { name: new RegExp(`^${label} `) });
}
