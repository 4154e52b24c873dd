import { formatGoingCount } from '../../../src/components/events/eventDisplay';

test.each([
    ['scheduled', 1200, '1,200 of 5,000 going'],
    ['finished', 2, '2 went'],
    ['cancelled', 2, '2 were going'],
    ['cancelled', 1, '1 was going'],
    ['cancelled', 0, 'Nobody was going'],
])('a %s event with %i going reads "%s"', (status, goingCount, expectedText) => {
    expect(formatGoingCount({ status, goingCount, capacity: 5000 })).toBe(expectedText);
});
