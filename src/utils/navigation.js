export const returnToTab = (navigation, tabName) => navigation.popTo('Tabs', { screen: tabName });

/** Ends the current flow, so that Back from the new screen leads to the tabs. */
export function openAboveTabs(navigation, name, params) {
  const [tabsRoute] = navigation.getState().routes;
  navigation.reset({ index: 1, routes: [tabsRoute, { name, params }] });
}
