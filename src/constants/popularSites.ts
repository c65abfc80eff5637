export interface PopularKind {
    kind: string;
    /** A service's main host comes first, then its short links and other names. */
    services: { name: string; hosts: string[] }[];
}

export const POPULAR_SITES: PopularKind[] = [
    {
        kind: 'Social',
        services: [
            { name: 'Instagram', hosts: ['instagram.com', 'instagr.am', 'ig.me'] },
            { name: 'Facebook', hosts: ['facebook.com', 'fb.com', 'fb.me', 'fb.watch'] },
            { name: 'X', hosts: ['x.com', 'twitter.com', 't.co'] },
            { name: 'Reddit', hosts: ['reddit.com', 'redd.it'] },
            { name: 'Threads', hosts: ['threads.com', 'threads.net'] },
            { name: 'Pinterest', hosts: ['pinterest.com', 'pin.it'] },
        ],
    },
    {
        kind: 'Video',
        services: [
            { name: 'YouTube', hosts: ['youtube.com', 'youtu.be', 'youtube-nocookie.com'] },
            { name: 'TikTok', hosts: ['tiktok.com'] },
            { name: 'Netflix', hosts: ['netflix.com'] },
            { name: 'Twitch', hosts: ['twitch.tv'] },
            { name: 'Disney+', hosts: ['disneyplus.com'] },
        ],
    },
    {
        kind: 'News',
        services: [
            { name: 'BBC', hosts: ['bbc.com', 'bbc.co.uk', 'bbc.in'] },
            { name: 'CNN', hosts: ['cnn.com', 'cnn.it'] },
            { name: 'The Guardian', hosts: ['theguardian.com', 'guardian.co.uk'] },
            { name: 'New York Times', hosts: ['nytimes.com', 'nyti.ms'] },
            { name: 'Hacker News', hosts: ['news.ycombinator.com'] },
        ],
    },
    {
        kind: 'Shopping',
        services: [
            { name: 'Amazon', hosts: ['amazon.com', 'amazon.co.uk', 'amazon.de', 'amzn.to', 'a.co'] },
            { name: 'eBay', hosts: ['ebay.com', 'ebay.co.uk', 'ebay.de'] },
            { name: 'AliExpress', hosts: ['aliexpress.com', 'aliexpress.us'] },
            { name: 'Temu', hosts: ['temu.com'] },
            { name: 'Etsy', hosts: ['etsy.com', 'etsy.me'] },
        ],
    },
    {
        kind: 'Games',
        services: [
            { name: 'Roblox', hosts: ['roblox.com'] },
            { name: 'Steam', hosts: ['steampowered.com', 'steamcommunity.com'] },
            { name: 'Chess.com', hosts: ['chess.com'] },
            { name: 'Poki', hosts: ['poki.com'] },
            { name: 'Discord', hosts: ['discord.com', 'discord.gg', 'discordapp.com'] },
        ],
    },
];
