/** A job reports after every step, and drawing each report would take a tenth of its time. */
const MS_BETWEEN_REPORTS = 150;

/** Passes on the first report of a job's progress, and then a few each second. */
export function paced<Progress>(show: (progress: Progress) => unknown): (progress: Progress) => void {
  let shownAt = -Infinity;
  return (progress) => {
    if (performance.now() - shownAt < MS_BETWEEN_REPORTS) return;
    shownAt = performance.now();
    show(progress);
  };
}
