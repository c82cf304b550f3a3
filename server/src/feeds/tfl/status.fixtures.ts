const SEVERITY_DESCRIPTIONS = {
  0: 'Special Service',
  3: 'Part Suspended',
  6: 'Severe Delays',
  9: 'Minor Delays',
  10: 'Good Service',
  11: 'Part Closed',
  20: 'Service Closed',
};

/** A constructed entry of TfL's `lineStatuses`. */
export function createWireStatus(statusSeverity, overrides = {}) {
  return {
    statusSeverity,
    statusSeverityDescription: SEVERITY_DESCRIPTIONS[statusSeverity] ?? 'Unknown',
    ...overrides,
  };
}
