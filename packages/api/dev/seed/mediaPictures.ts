// Illustrations for the demo albums, as SVG on a 900×900 canvas.

const SKIES = { day: ['#5AA2E0', '#CFE8FA'], sunset: ['#51468F', '#F9B46B'], night: ['#07122A', '#24477A'] };
type Sky = keyof typeof SKIES;

function createCanvas([topColor, bottomColor]: string[], content: string): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 900 900" width="900" height="900">
        <linearGradient id="background" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset=".6" stop-color="${bottomColor}"/></linearGradient>
        <rect width="900" height="900" fill="url(#background)"/>${content}</svg>`;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
    return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawBall(x: number, y: number, radius: number): string {
    return `<g transform="translate(${x} ${y}) scale(${radius / 100}) rotate(-25)"><circle r="100" fill="#FAF7F0"/>
        <g fill="none" stroke="#C62828"><path d="M-62-78Q-10 0-62 78M62-78Q10 0 62 78" stroke-width="2"/>
        <path d="M-60-74Q-11 0-60 74M60-74Q11 0 60 74" stroke-width="13" stroke-dasharray="3 10"/></g></g>`;
}

function drawPlayer(x: number, y: number, scale: number, index: number): string {
    const skinColor = ['#F1C9A5', '#8D5A3B', '#D9A273', '#5E3A25'][index % 4];
    return `<g transform="translate(${x} ${y}) scale(${scale})">
        <path d="M-13 0V-62M13 0V-62" stroke="#F0EDE6" stroke-width="22"/><path d="M-26 0h22M4 0h22" stroke="#111827" stroke-width="10"/>
        <path d="M-30-108-38-66M30-108 38-66" stroke="${skinColor}" stroke-width="12" stroke-linecap="round"/>
        <rect x="-30" y="-124" width="60" height="68" rx="14" fill="#0B1F3A"/><path d="M-9-104h18v10l-9 9-9-9z" fill="#F5A623"/>
        <circle cy="-144" r="21" fill="${skinColor}"/><path d="M-22-149a22 22 0 0 1 44 0h12v5h-56z" fill="#F5A623"/></g>`;
}

function drawOutfield(sky: Sky): string {
    const lightColor = sky === 'day' ? '#E5E9EF' : '#FFF6C9';
    return `${repeatShape(10, (index) => `<circle cx="${index * 100}" cy="400" r="${55 + ((index * 37) % 40)}" fill="#1D5A3A"/>`)}
        ${repeatShape(2, (index) => `<path d="M${226 + index * 440} 400V190h-36v-44h80v44h-36v210z" fill="${lightColor}"/>`)}
        <rect y="390" width="900" height="50" fill="#0B1F3A"/><rect y="386" width="900" height="7" fill="#F5A623"/>
        <rect y="440" width="900" height="460" fill="#2E7D4F"/>
        ${repeatShape(5, (index) => `<rect y="${460 + index * 90}" width="900" height="45" fill="#398659"/>`)}`;
}

export function drawField(sky: Sky): string {
    return createCanvas(
        SKIES[sky],
        `${drawOutfield(sky)}<path d="M450 880 20 610Q450 400 880 610z" fill="#C9935E"/>
        <path d="M450 790 200 635 450 555 700 635z" fill="#398659"/><ellipse cx="450" cy="650" rx="55" ry="20" fill="#C9935E"/>
        <path d="M0 570 450 845 900 570" fill="none" stroke="#FFF" stroke-width="5"/><path d="M425 820h50v16l-25 16-25-16z" fill="#FFF"/>
        ${drawPlayer(450, 650, 0.7, 0)}${drawPlayer(270, 570, 0.5, 1)}${drawPlayer(640, 570, 0.5, 2)}${drawPlayer(350, 850, 1.1, 3)}`
    );
}

export function drawTeam(sky: Sky): string {
    const backRow = repeatShape(6, (index) => drawPlayer(125 + index * 130, 660, 1.45, index));
    const frontRow = repeatShape(5, (index) => drawPlayer(170 + index * 140, 820, 1.6, index + 2));
    return createCanvas(SKIES[sky], drawOutfield(sky) + backRow + frontRow);
}

export function drawBatAndBall(): string {
    return createCanvas(
        ['#B57F4B', '#D6A673'],
        `<path d="M0 760 900 260" stroke="#FFF" stroke-width="26" opacity=".85"/>
        <path transform="rotate(38 450 450)" d="M30 420v60l22-12h290l420 32q60-50 0-100l-420 32H52z" fill="#6B3F1D"/>${drawBall(290, 620, 125)}`
    );
}

export function drawTrophy(): string {
    const confettiColors = ['#F5A623', '#F0EDE6', '#4ADE80', '#F87171'];
    const confetti = repeatShape(48, (index) => {
        const transform = `translate(${(index * 197) % 900} ${(index * index * 53) % 860}) rotate(${index * 41})`;
        return `<rect transform="${transform}" width="26" height="11" fill="${confettiColors[index % 4]}"/>`;
    });
    return createCanvas(
        SKIES.night,
        `${confetti}<path d="M310 260H220q0 150 130 170M590 260h90q0 150-130 170" fill="none" stroke="#D98A0B" stroke-width="28"/>
        <path d="M300 210h300q10 280-120 330v90h70v40H350v-40h70v-90Q290 490 300 210z" fill="#F5A623"/>
        <rect x="310" y="670" width="280" height="80" rx="10" fill="#6B3F1D"/>${drawBall(450, 350, 62)}`
    );
}

export function drawFlyingBall(): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="32" height="32">${drawBall(16, 16, 16)}</svg>`;
}
