import type { Page } from 'playwright-core';
import type { PlanRequest } from '@/api/schemas/travel';
import type { Route } from '@/domain/travel';
import { FUNCTIONS_PATH } from '../../../dev/stack';
import { routeTaking } from '../../support/routes';

/** Minutes, or a function giving minutes, a whole route, or nothing to let the server answer. */
export type PlanAnswer = number | ((request: PlanRequest) => number | Route | undefined);

export async function answerPlans(page: Page, answer: PlanAnswer) {
  await page.route(`**${FUNCTIONS_PATH}/plan`, (call) => {
    const request: PlanRequest = call.request().postDataJSON().data;
    const given = typeof answer === 'function' ? answer(request) : answer;
    if (given === undefined) return call.continue();
    const result = typeof given === 'number' ? routeTaking(given, request) : given;
    return call.fulfill({ json: { result } });
  });
}
