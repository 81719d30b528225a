import { extractTown, formatDestination } from '../location';

const PIN = { lat: 30.5, lng: -97.6 };

test.each([
    [{ name: 'Park', address: '1 Oak St', ...PIN }, '30.5,-97.6'],
    [{ name: 'Park', address: '1 Oak St, Hutto, TX', ...PIN, isApproximate: true }, '1 Oak St, Hutto, TX'],
    [{ name: 'Fritz Park', address: 'Hutto, TX', ...PIN, isApproximate: true }, 'Fritz Park, Hutto, TX'],
    [{ name: 'Hutto', address: 'Hutto, TX', ...PIN, isApproximate: true }, 'Hutto, TX'],
    [{ name: 'Fritz Park', address: '', lat: null, lng: null }, 'Fritz Park'],
])('gives directions for %j to "%s"', (location, expectedDestination) => {
    expect(formatDestination(location)).toBe(expectedDestination);
});

test.each([
    ['1 Oak St, Round Rock, TX 78664-1234', '78664'],
    ['1 Oak St, Round Rock, TX', 'Round Rock TX'],
    ['1 Oak St, round rock tx', 'round rock tx'],
    ['12345 Oak St', ''],
    ['12345', ''],
])('extracts the town of "%s" as "%s"', (address, expectedTown) => {
    expect(extractTown(address)).toBe(expectedTown);
});
