/** Each is short enough for any field. */
export const AWKWARD = {
  markup: '<img src=x onerror=alert(1)>',
  sql: `'); drop table gyms;--"\\`,
  formula: '=SUM(A1)+@b,-1',
  scripts: '🏋️‍♀️ سكوات שלום',
  wildcards: '100% _a_ [x]* (.+ $& ${max}',
  prototype: '__proto__',
  inherited: 'constructor'
};
