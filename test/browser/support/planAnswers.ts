import type { Page } from 'playwright-core';
import type { PlanRequest } from '@/api/schemas/travel';
import { MINUTE, seoulIso } from '@/domain/time';
import type { Route } from '@/domain/travel';
import { FUNCTIONS_PATH } from '../../../dev/stack';

/** Minutes, or a function giving minutes, a whole route, or nothing to let the server answer. */
export type PlanAnswer = number | ((request: PlanRequest) => number | Route | undefined);

function routeTaking(travelMinutes: number, { arriveBy, departAt }: PlanRequest): Route {
  const duration = travelMinutes * MINUTE;
  const leaveAt = arriveBy ? Date.parse(arriveBy) - duration : Date.parse(departAt!);
  return {
    travelMinutes,
    trainDeparture: null,
    source: 'live',
    basis: 'typical',
    leaveAt: seoulIso(leaveAt),
    arriveAt: seoulIso(leaveAt + duration),
    legs: [],
    datasets: [],
  };
}

export async function answerPlans(page: Page, answer: PlanAnswer) {
  await page.route(`**${FUNCTIONS_PATH}/plan`, (call) => {
    const request: PlanRequest = call.request().postDataJSON().data;
    const given = typeof answer === 'function' ? answer(request) : answer;
    if (given === undefined) return call.continue();
    const result = typeof given === 'number' ? routeTaking(given, request) : given;
    return call.fulfill({ json: { result } });
  });
}
