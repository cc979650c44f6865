import { createLinkStore, type LinkStore } from '@/stores/links';
import { createAlerts } from './alerts/alerts';
import { createResponder } from './alerts/responses';
import { createTray, type Tray } from './alerts/tray';
import { createAppointments, type Appointments } from './appointments/appointments';
import { createPace, type Pace } from './appointments/pace';
import { createRecentPlaces, type RecentPlaces } from './appointments/recentPlaces';
import { createStatuses, type Statuses } from './appointments/statuses';
import { createBase, type Base } from './base';
import { createImporting, type Importing } from './importing/importing';
import { connectLifecycle } from './lifecycle';
import { createGeofences } from './location/geofences';
import { createPermissions, type Permissions } from './permissions';
import { createPlanner, type Planner } from './planner/planner';
import { createPlans, type Plans } from './planner/plans';
import { createRoutes, type Routes } from './planner/routes';
import type { Platform } from './platform';
import { createSocial, type Social } from './social';
import type { Cloud } from './sync/cloud';
import { firebaseCloud } from './sync/firebaseCloud';
import { createWidget } from './widget/widget';

/** The whole app without its screens. */
export interface Core extends Base {
  appointments: Appointments;
  recentPlaces: RecentPlaces;
  statuses: Statuses;
  routes: Routes;
  plans: Plans;
  planner: Planner;
  permissions: Permissions;
  tray: Tray;
  links: LinkStore;
  pace: Pace;
  importing: Importing;
  social: Social;
  /** Draws the widget from what is stored, then recomputes near trips and draws it again. */
  refreshWidget(): Promise<void>;
}

/** Call it at module scope: a phone looks for its background tasks before any screen mounts. */
export function createCore(
  platform: Platform,
  cloudFor: (base: Base) => Cloud = firebaseCloud,
): Core {
  const base = createBase(platform);
  const links = createLinkStore(base);
  const appointments = createAppointments(base);
  const recentPlaces = createRecentPlaces(base, appointments);
  const routes = createRoutes(base);
  const plans = createPlans(base, appointments, routes);
  const statuses = createStatuses(base, plans, routes);

  const tray = createTray(base);
  const permissions = createPermissions(base, tray);
  const alerts = createAlerts(base, tray, statuses);
  const widget = createWidget(base, statuses);
  const geofences = createGeofences(base, plans, statuses);
  const mirrors = [widget.show, geofences.watch];
  const planner = createPlanner(base, { appointments, routes, plans, statuses, alerts, mirrors });

  const pace = createPace(base, statuses);
  const importing = createImporting(base, appointments, recentPlaces);
  const social = createSocial(base, {
    cloud: cloudFor(base),
    appointments,
    statuses,
    planner,
    tray,
  });

  const openLink = (waiting: string): void => links.setState({ waiting });
  const respond = createResponder(base, { plans, statuses, tray, openLink });
  const { exchange } = social.sync;
  const wake = connectLifecycle(base, { planner, permissions, geofences, respond, exchange });

  return {
    ...base,
    appointments,
    recentPlaces,
    statuses,
    routes,
    plans,
    planner,
    permissions,
    tray,
    links,
    pace,
    importing,
    social,
    refreshWidget() {
      widget.invalidate();
      return wake(() => planner.run({ refresh: true }));
    },
  };
}
